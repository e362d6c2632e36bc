let frame;

/** Opens the browser's print dialog on the report. The dialog names the PDF after the page's title. */
export async function sharePdf({ html, fileName }) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: fileName, hidden: true });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const { title } = document;
  document.title = fileName;
  frame.contentWindow.print();
  document.title = title;
}
