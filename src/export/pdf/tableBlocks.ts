import { markup, type Html } from './html';

/** Three blocks of this many lines fill a page of A4 or Letter. */
const LINES_PER_BLOCK = 18;

interface BlockTable<Entry> {
  /** Stays on the same page as the first block. */
  heading: Html;
  className: string;
  headerRow: Html;
  entries: readonly Entry[];
  /** Estimates the printed lines of an entry. An error only leaves more or less blank space. */
  countLines(entry: Entry): number;
  /** `previous` is the entry above in the same block. */
  renderEntry(entry: Entry, previous: Entry | undefined): Html;
}

function splitIntoBlocks<Entry>({ entries, countLines }: BlockTable<Entry>): Entry[][] {
  const blocks: Entry[][] = [];
  let freeLineCount = 0;
  for (const entry of entries) {
    const lineCount = countLines(entry);
    if (lineCount > freeLineCount) {
      blocks.push([]);
      freeLineCount = LINES_PER_BLOCK;
    }
    blocks.at(-1)?.push(entry);
    freeLineCount -= lineCount;
  }
  return blocks;
}

/**
 * iOS does not repeat a table's header after a page break. A long table is therefore printed as
 * short blocks that each have the header and are not broken across pages.
 */
export function renderTableBlocks<Entry>(table: BlockTable<Entry>): Html {
  const blocks = splitIntoBlocks(table).map((entries, blockIndex) => {
    const rows = entries.map((entry, index) => table.renderEntry(entry, entries[index - 1]));
    return markup`<div class="block">${blockIndex === 0 && table.heading}
<table class="${table.className}"><thead>${table.headerRow}</thead><tbody>${rows}</tbody></table></div>`;
  });
  return markup`${blocks}`;
}
