:root {
  color-scheme: light dark;
  --page: light-dark(#e9edf0, #0b111c);
  --panel: light-dark(#f9fafb, #111827);
  --card: light-dark(#ffffff, #1f2937);
  --field: light-dark(#f3f4f6, #2b3646);
  --border: light-dark(#dde1e6, #374151);
  --text: light-dark(#1f2937, #f9fafb);
  --muted: light-dark(#5b6472, #b4bcc8);
  --brand: light-dark(#007a35, #4ade80);
  --on-brand: light-dark(#ffffff, #04170c);
  --tint: light-dark(#e6f7ef, #123524);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-tint: light-dark(#fee2e2, #4a1a1a);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

#root {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  height: 100vh;
}

main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px 20px 20px;
  min-height: 0;
}
main header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
h1 {
  margin: 0;
  font-size: 18px;
  color: var(--brand);
}
h1 span {
  font-weight: 400;
  color: var(--muted);
}

.stage {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 0;
}

iframe {
  max-width: 100%;
  max-height: 100%;
  border: 12px solid #151b26;
  border-radius: 32px;
  background: var(--panel);
  box-shadow:
    0 0 0 2px #3b4554,
    0 16px 40px rgb(0 0 0 / 25%);
}
iframe.phone {
  width: 414px;
  height: 824px;
}
iframe.tablet {
  width: 1048px;
  height: 688px;
}

aside {
  width: 360px;
  padding: 16px;
  overflow-y: auto;
  background: var(--panel);
  border-left: 1px solid var(--border);
}

@media (width >= 1200px) {
  #root:has(.phone) aside {
    width: 700px;
  }
  #root:has(.phone) .cards {
    columns: 2;
    column-gap: 12px;
  }
}
