.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 24px;
  height: 100%;
  background: #efe8ef;
  color: #221a24;
  font:
    14px Figtree-Regular,
    sans-serif;

  iframe,
  .panel {
    box-sizing: border-box;
    height: min(844px, 100% - 32px);
    border: 0;
    border-radius: 32px;
    background: white;
    box-shadow: 0 8px 32px #221a241f;
  }
  iframe {
    flex: none;
    width: 390px;
  }
  .panel {
    display: flex;
    flex-direction: column;
    width: 330px;
    padding: 24px;
  }
  h1,
  h2,
  a,
  button {
    font-family: Figtree-Bold, sans-serif;
    font-weight: normal;
  }
  h1 {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 0 0 12px;
    font-size: 22px;
  }
  h1 img {
    width: 40px;
  }
  h2 {
    margin: 16px 0 4px;
    font-size: 16px;
  }
  ul {
    margin: 0;
    padding: 0;
    overflow-y: auto;
    scrollbar-width: thin;
  }
  .inbox {
    flex: none;
    height: 108px;
  }
  .row {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 36px;
    overflow-wrap: anywhere;
  }
  a,
  button {
    color: #cc2a52;
  }
  button {
    flex: none;
    padding: 6px 10px;
    border: 0;
    border-radius: 999px;
    background: #fff1f4;
    cursor: copy;
  }
  button:active {
    background: #cc2a52;
    color: white;
  }
  input {
    width: 20px;
    height: 20px;
    accent-color: #cc2a52;
  }

  @media (width < 760px) {
    iframe {
      width: 100%;
      height: 100%;
      border-radius: 0;
    }
    .panel {
      display: none;
    }
  }
}
