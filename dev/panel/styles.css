body {
  margin: 0;
  background: #26282c;
  color: #e4e6ea;
  color-scheme: dark;
  font: 13px Inter-Regular;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}

iframe,
aside {
  height: min(844px, 100vh - 56px);
}

iframe {
  border: 8px solid #000000;
  border-radius: 32px;
  background: #121212;
}

aside {
  width: 440px;
  padding: 8px;
  overflow-y: auto;
}

h1 {
  margin: 0;
  font: 18px Inter-Bold;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 6px;
  margin: 16px 0 0;
  padding: 6px 0 0;
  border: 0;
}

legend {
  padding: 0;
  font-family: Inter-Bold;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 26px;
  color: #b8bcc4;
}

button,
select {
  height: 26px;
  padding: 0 8px;
  border: 0;
  border-radius: 6px;
  background: #3a3d42;
  color: #ffffff;
  font: inherit;
  cursor: pointer;

  &:hover {
    background: #4a4e55;
  }
}

select {
  width: 140px;
}
