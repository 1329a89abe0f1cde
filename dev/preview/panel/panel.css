.preview-page {
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: safe center;
  padding: 24px;
  overflow: auto;
  background: #cdd5df;
  color: #171a21;
  font: 13px/1.5 Poppins-Regular;
}
.phone-frame {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100%);
  overflow: hidden;
  border-radius: 44px;
  outline: 8px solid #0b0d12;
  background: #171a21;
}
.phone-frame::before {
  content: '';
  flex: none;
  width: 110px;
  height: 26px;
  margin: 8px auto 4px;
  border-radius: 13px;
  background: #000;
}
.phone-frame iframe {
  flex: 1;
  margin-bottom: 16px;
  border: 0;
}
.control-panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 380px;
  min-width: 280px;
  overflow-y: auto;
}
.control-panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
}
.control-panel h2 {
  width: 100%;
  margin: 0;
  font: 14px Poppins-SemiBold;
}
.control-panel p,
.control-panel ol {
  width: 100%;
  margin: 0;
  color: #5f6b7a;
  overflow-wrap: anywhere;
}
.control-panel ol {
  max-height: 180px;
  padding-left: 28px;
  overflow-y: auto;
}
.control-panel label {
  display: flex;
  gap: 6px;
  align-items: center;
}
.control-panel button,
.control-panel ::file-selector-button {
  padding: 8px 14px;
  border: 0;
  border-radius: 99px;
  background: #e4f2fe;
  color: #0a6bd6;
  font: 13px Poppins-SemiBold;
  cursor: pointer;
}
.mail-body {
  white-space: pre-line;
}
