import { format, parse } from 'date-fns';
import { useEffect, useRef, type FormEvent } from 'react';
import { createPortal } from 'react-dom';
import type { DateTimePickerProps } from '../../src/services';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the system's picker, so its buttons are not translated. */
export function DateTimeDialog({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const formatInput = (date: Date | undefined) => date && format(date, INPUT_PATTERNS[mode]);

  useEffect(() => dialog.current?.showModal(), []);

  function submitValue(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    onConfirm(parse(String(new FormData(event.currentTarget).get('value')), INPUT_PATTERNS[mode], value));
  }

  return createPortal(
    // React propagates a portal's events to the components around it, which a native picker does not.
    <dialog
      ref={dialog}
      className="date-time-dialog"
      data-testid="date-time-picker"
      aria-label={title}
      onClose={onDismiss}
      onClick={(event) => event.stopPropagation()}
      onKeyDown={(event) => event.stopPropagation()}
    >
      <form onSubmit={submitValue}>
        <label>
          {title}
          <input
            name="value"
            type={mode}
            required
            defaultValue={formatInput(value)}
            min={formatInput(minimumDate)}
            max={formatInput(maximumDate)}
          />
        </label>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>,
    document.body,
  );
}
