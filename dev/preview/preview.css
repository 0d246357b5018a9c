.preview {
  color-scheme: light dark;
  --text: light-dark(#1a1a2e, #ffffff);
  --secondary: light-dark(#52524f, #b4b4cc);
  --accent: light-dark(#a03e22, #f38a6b);
  --card: light-dark(#ffffff, #2a2a3a);
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-width: 0;
  height: 100%;
  background: light-dark(#e4e3de, #1c1c26);
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/* On a phone a covered screen keeps its layout. Under "display: none" lists would measure their rows as empty. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone detaches an inactive tab. In the browser it only lies behind the others, where the keyboard reaches it. */
.phone [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* A phone draws no scroll bars and no focus ring around a text input. */
.phone * {
  scrollbar-width: none;
}
.phone input,
.phone textarea {
  outline: none;
  caret-color: #cc4a28;
}

.panel,
.second-tab,
.share-dialog {
  color: var(--text);
  font:
    14px/1.45 DMSans_400Regular,
    sans-serif;
}
.panel {
  display: none;
  width: 320px;
  max-height: 100%;
  overflow-y: auto;
}
.panel h1,
.panel h2,
.share-dialog h2 {
  margin: 20px 0 6px;
  font:
    16px DMSans_700Bold,
    sans-serif;
}
.panel h1 {
  font-size: 24px;
}
.panel p {
  margin: 4px 0;
  color: var(--secondary);
}
.panel label {
  display: block;
  padding: 3px 0;
}
.panel input {
  margin-right: 8px;
  accent-color: #cc4a28;
}
.panel code {
  color: var(--text);
  user-select: all;
}
.second-tab {
  max-width: 320px;
  padding: 24px;
  font-size: 16px;
}

.panel a,
.panel button,
.share-dialog a,
.share-dialog button {
  display: inline-block;
  margin: 4px 6px 4px 0;
  padding: 9px 14px;
  border: 1px solid currentColor;
  border-radius: 12px;
  background: var(--card);
  color: var(--accent);
  font:
    14px DMSans_700Bold,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

.share-dialog {
  width: 800px;
  padding: 0 16px 12px;
  border: 0;
  border-radius: 20px;
  background: var(--card);
}
.share-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
.share-dialog iframe,
.share-dialog img,
.share-dialog pre {
  display: block;
  width: 100%;
  height: 60vh;
  margin: 8px 0;
  border: 0;
  overflow: auto;
  object-fit: contain;
}
.share-dialog iframe {
  background: #ffffff;
}

@media (min-width: 900px) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 40px);
    border: 8px solid #0b0b10;
    border-radius: 40px;
    box-shadow: 0 20px 60px rgb(0 0 0 / 25%);
  }
  .panel {
    display: block;
  }
}
