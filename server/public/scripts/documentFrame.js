const frame = document.querySelector('.document-frame iframe');

/** The frame takes its document's height, so that the page has a single scroll bar. */
function fitFrameHeight() {
  frame.height = frame.contentDocument.documentElement.offsetHeight + 1;
}

if (frame) {
  window.addEventListener('load', fitFrameHeight);
  window.addEventListener('resize', fitFrameHeight);
  document
    .getElementById('print-document')
    .addEventListener('click', () => frame.contentWindow.print());
}
