interface OptionSelectProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (value: Option) => void;
}

export function OptionSelect<Option extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionSelectProps<Option>) {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(options[event.target.selectedIndex] ?? value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
