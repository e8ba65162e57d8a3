:root {
  color-scheme: light dark;
  --primary: light-dark(#4b50d6, #9aa3ff);
  --surface: light-dark(#fff, #191e35);
  --divider: light-dark(#e2e7f6, #2b3355);
}
* {
  box-sizing: border-box;
}
body {
  max-width: 1100px;
  margin: 0 auto;
  padding: 16px;
  font:
    15px/1.4 Roboto,
    system-ui,
    sans-serif;
  color: light-dark(#2c365f, #d6daf0);
  background: light-dark(#f4f6fd, #0f1325);
  accent-color: var(--primary);
}
h1 {
  margin: 8px 0 16px;
  font-size: 24px;
}
h2,
p,
pre {
  margin: 0;
}
h2 {
  font-size: 17px;
}
pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
main,
form,
.card {
  display: grid;
  align-content: start;
  gap: 12px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 12px;
}
.card {
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.controls {
  display: grid;
  grid-auto-flow: column;
  grid-auto-columns: 1fr;
  gap: 12px;
}
.hint {
  font-size: 13px;
  color: light-dark(#5a6387, #a4abc9);
}
.success {
  color: light-dark(#0f7443, #4fd897);
}
.error {
  color: light-dark(#be2a38, #ff8589);
}
label {
  display: grid;
  gap: 4px;
}
button,
select,
input:not([type='radio'], [type='checkbox']) {
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid light-dark(#848db5, #6a74a3);
  border-radius: 12px;
  font: inherit;
  color: inherit;
  background: var(--surface);
}
button {
  border-color: var(--primary);
  font-weight: 500;
  color: light-dark(#fff, #10142b);
  background: var(--primary);
  cursor: pointer;
}
button.outlined {
  color: var(--primary);
  background: var(--surface);
}
