import { html } from './html';

/**
 * WebKit, which prints on iOS, neither repeats a table's head nor keeps its rows whole. This script
 * runs inside the document and splits each table between its bodies, into one table per page.
 */
export const PAGINATION_SCRIPT = html`<script>
  // A4 less its margins is 1026 px high. The remainder absorbs rounding in the print layout.
  const PAGE_HEIGHT = 1000;

  function findPageStarts() {
    const pageStarts = [];
    let pageTop = 0;
    for (const block of document.querySelectorAll('body > :not(table), body > table > tbody')) {
      if (block.getBoundingClientRect().bottom - pageTop <= PAGE_HEIGHT) continue;
      const start = block.matches('tbody:first-of-type') ? block.parentElement : block;
      const headHeight = start.parentElement.tHead?.offsetHeight ?? 0;
      pageTop = start.getBoundingClientRect().top - headHeight;
      pageStarts.push(start);
    }
    return pageStarts;
  }

  function splitTable(firstBody) {
    const table = firstBody.parentElement;
    const continuation = table.cloneNode();
    const bodies = document.createRange();
    bodies.setStartBefore(firstBody);
    bodies.setEndAfter(table.lastChild);
    const columnsAndHead = document.createRange();
    columnsAndHead.setStart(table, 0);
    columnsAndHead.setEndBefore(table.tBodies[0]);
    continuation.append(columnsAndHead.cloneContents(), bodies.extractContents());
    table.after(continuation);
    return continuation;
  }

  // In reverse order, each body moves once.
  for (const start of findPageStarts().reverse()) {
    const block = start.matches('tbody') ? splitTable(start) : start;
    Object.assign(block.style, { breakBefore: 'page', marginTop: 0 });
  }
</script>`;
