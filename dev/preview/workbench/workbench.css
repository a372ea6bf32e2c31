.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #eef1f2;
  color: #252233;
  font: 14px/1.4 Commissioner-Regular;

  h1,
  h2,
  b {
    margin: 0;
    font-family: Commissioner-Bold;
    font-weight: normal;
  }

  h2 {
    margin-bottom: 8px;
    font-size: 16px;
  }

  p {
    margin: 0;
    color: #626773;
  }

  section {
    margin-top: 12px;
    padding: 16px;
    border-radius: 16px;
    background: #fff;
  }

  button,
  select {
    border: 0;
    border-radius: 12px;
    font: inherit;
    cursor: pointer;
  }

  select {
    padding: 6px 10px;
    background: #eef1f2;
  }

  input {
    width: 18px;
    height: 18px;
    accent-color: #252233;
  }
}

.phone {
  flex: none;
  overflow: hidden;
  width: 393px;
  height: min(852px, 100vh - 48px);
  border: 10px solid #252233;
  border-radius: 36px;
  background: #fdfdfe;
  box-shadow: 0 16px 48px rgb(37 34 51 / 25%);

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.controls {
  box-sizing: border-box;
  overflow-y: auto;
  width: 440px;
  max-height: 100vh;
  padding: 16px 0;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}

.code {
  font-size: 18px;
  letter-spacing: 2px;
  user-select: all;
}

.logins {
  display: flex;
  gap: 8px;

  button {
    display: grid;
    flex: 1;
    padding: 10px;
    background: #252233;
    color: #fff;
  }
}

.photos {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 6px;
  margin-top: 12px;

  button {
    position: relative;
    overflow: hidden;
    padding: 0;
    border-radius: 8px;
  }

  [aria-pressed='true'] {
    outline: 3px solid #252233;
  }

  img {
    display: block;
    width: 100%;
    aspect-ratio: 3 / 4;
  }

  span {
    position: absolute;
    inset: auto 0 0;
    background: #252233;
    color: #fff;
    font-size: 11px;
  }
}
