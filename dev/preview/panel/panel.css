@import '@fontsource-variable/inter/opsz.css';

:root {
  color-scheme: light dark;
  --surface: light-dark(#fff, #23262f);
  --control: light-dark(#eef0f4, #323642);
  --secondary-text: light-dark(#5b6472, #a5adbb);
}

body {
  margin: 0;
  background: light-dark(#dfe2ea, #15171d);
  color: light-dark(#10141c, #f3f5f8);
  font:
    13px/18px 'Inter Variable',
    sans-serif;
}

#root {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  height: 100vh;
}

.frame {
  flex: none;
  overflow: hidden;
  border: 10px solid #08090c;
  border-radius: 56px;
  box-shadow:
    0 0 0 2px light-dark(#454a56, #3d424e),
    0 24px 60px #0b0d1255;
}

.frame.small,
.frame.tablet {
  border-radius: 26px;
}

iframe {
  display: block;
  border: 0;
  background: light-dark(#f4f5f7, #0b0d12);
  transform-origin: 0 0;
}

aside {
  flex: none;
  box-sizing: border-box;
  width: 320px;
  max-height: 100vh;
  padding: 12px 0;
  overflow-y: auto;
}

h1 {
  margin: 0 14px 10px;
  font-size: 15px;
}

section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
  padding: 10px 14px 12px;
  border-radius: 14px;
  background: var(--surface);
}

h2,
output {
  width: 100%;
  margin: 0;
  color: var(--secondary-text);
  font-size: 12px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
}

button,
select {
  height: 28px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

select {
  width: 190px;
}

button {
  flex: auto;
  font-weight: 500;
}

button:hover {
  background: light-dark(#e1e5ec, #3e4351);
}

.row button {
  flex: 0 0 68px;
}

.drive {
  min-width: 0;
}

.drive::before {
  content: '○ ';
  color: var(--secondary-text);
}

.drive.plugged::before {
  content: '● ';
  color: light-dark(#12784a, #4cd08c);
}

/* Right-to-left direction puts the ellipsis at the start of the path. */
.drive small {
  display: block;
  overflow: hidden;
  color: var(--secondary-text);
  direction: rtl;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
  user-select: all;
}
