/* A desktop browser resolves env(safe-area-inset-*) to 0. These are the insets of a phone with a notch. */
[style*='safe-area-inset'] {
  padding-top: 47px !important;
  padding-bottom: 24px !important;
}

/* A phone draws neither persistent scrollbars nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A double tap on a phone selects no text. */
body {
  user-select: none;
}

/* A mobile browser widens the page for a view that extends past the screen's edge. */
#root {
  overflow: clip;
}

/* A covered screen keeps its layout on a phone. With `display: none`, FlashList measures its rows as 0 px and drops them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls an `overflow: hidden` container when a field gets the focus while its sheet slides in. */
div[style*='overflow']:has([role='dialog']) {
  overflow: clip !important;
}

.system-banner,
.system-settings {
  box-sizing: border-box;
  border: 0;
  border-radius: 22px;
  background: #f2f2f4;
  box-shadow: 0 8px 32px rgb(0 0 0 / 22%);
  color: #111;
  font:
    15px/20px system-ui,
    sans-serif;
}

.system-banner {
  position: fixed;
  top: 8px;
  left: 8px;
  width: calc(100% - 16px);
  padding: 14px 16px;
  text-align: left;
}

.system-banner strong {
  display: block;
}

.system-settings {
  width: 300px;
  padding: 20px;
}

.system-settings label {
  display: flex;
  justify-content: space-between;
  margin-bottom: 16px;
  text-transform: capitalize;
}

.date-time-input {
  padding: 16px;
  border: 0;
  border-radius: 14px;
  background: #f2f2f4;
  font:
    22px system-ui,
    sans-serif;
}
