.workbench {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
  align-items: flex-start;
  padding: 20px 24px;
  overflow: auto;
  background: light-dark(#e4e9e2, #080b09);
  color: light-dark(#182019, #e6ebe3);
  font:
    14px/1.4 system-ui,
    sans-serif;

  .phone {
    position: sticky;
    top: 0;
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 64px);
    border: 12px solid #2a302b;
    border-radius: 36px;
    background: light-dark(#fafbfa, #0f1410);
  }
  .panel {
    display: grid;
    flex: 0 1 720px;
    grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
    gap: 0 12px;
  }
  section {
    display: grid;
    gap: 8px;
    margin-bottom: 12px;
    padding: 16px;
    border-radius: 16px;
    background: light-dark(#fff, #182019);
  }
  h2 {
    margin: 0;
    font-size: 15px;
  }
  label {
    display: flex;
    gap: 12px;
    justify-content: space-between;
    align-items: center;
    min-height: 30px;
  }
  small {
    color: light-dark(#515b52, #aab4a9);
  }
  ul {
    max-height: 280px;
    margin: 0;
    padding: 0;
    overflow: auto;
  }
  ul:empty,
  small:empty {
    display: none;
  }
  li {
    display: grid;
    gap: 2px;
    justify-items: start;
    padding: 8px 0;
    border-top: 1px solid light-dark(#dce2d9, #323c33);
  }
  select,
  input {
    max-width: 200px;
    padding: 4px 8px;
    border: 1px solid #849084;
    border-radius: 8px;
    font: inherit;
    accent-color: light-dark(#356e2b, #9bd27f);
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  button {
    padding: 6px 12px;
    border: 0;
    border-radius: 8px;
    background: light-dark(#e2f1dc, #243b21);
    color: light-dark(#356e2b, #9bd27f);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
  button::first-letter {
    text-transform: uppercase;
  }
  button:disabled {
    opacity: 0.5;
    cursor: progress;
  }
  button.link {
    padding: 0;
    background: none;
    font-size: 12px;
    text-decoration: underline;
  }
}
