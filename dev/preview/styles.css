html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #121212;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone overlays its scroll indicators, and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.date-time-dialog {
  box-sizing: border-box;
  width: min(320px, 100% - 32px);
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: #2c2c2c;
  color: #ffffff;
  color-scheme: dark;
  font: 16px Inter-SemiBold;

  &::backdrop {
    background: rgb(0 0 0 / 55%);
  }

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 20px 12px;
  }

  label {
    display: grid;
    grid-column: span 2;
    gap: 16px;
  }

  input,
  button {
    min-width: 0;
    height: 48px;
    padding: 0 14px;
    border: 0;
    border-radius: 12px;
    background: #444444;
    color: inherit;
    font: inherit;
  }

  input {
    background: #1e1e1e;
    font-size: 20px;
  }

  button[type='submit'] {
    background: #0a6fe8;
  }
}
