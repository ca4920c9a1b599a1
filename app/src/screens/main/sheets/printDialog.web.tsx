import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {
  dotsPerMm,
  heightOf,
  linesOf,
  pagesOf,
  type Drawing,
} from '../../../services/sheets';
import {SheetPicture} from './SheetPicture';

const id = 'printed-sheet';
const tailMm = 8;
/** Fits within the margins of both A4 and Letter. */
const page = {widthMm: 160, lengthMm: 245};

function printRules(drawing: Drawing): string {
  const {paper, width} = drawing;
  const onRoll = paper !== 'page';
  const lengthMm = heightOf(linesOf(drawing)) / dotsPerMm + tailMm;
  return `
    @page { ${onRoll ? `size: ${paper}mm ${Math.max(lengthMm, paper)}mm; margin: 0` : 'margin: 15mm'} }
    @media screen { #${id} { display: none } }
    @media print {
      html, body { display: block !important; height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important }
      body > :not(#${id}) { display: none !important }
      #${id} { width: ${onRoll ? width / dotsPerMm : page.widthMm}mm; max-width: 100%; margin: 0 auto; padding-top: 2mm }
      #${id} div + div { break-before: page }
      #${id} svg { display: block; width: 100%; height: auto }
    }`;
}

let clearAway = () => {};

/** Prints from the page itself, since its security policy allows no script or style in a frame. */
export function openPrintDialog(drawing: Drawing): void {
  clearAway();
  const rules = new CSSStyleSheet();
  rules.replaceSync(printRules(drawing));
  const others = [...document.adoptedStyleSheets];
  document.adoptedStyleSheets = [...others, rules];

  const holder = document.body.appendChild(document.createElement('div'));
  holder.id = id;
  const root = createRoot(holder);
  const pageDots =
    drawing.paper === 'page'
      ? (page.lengthMm / page.widthMm) * drawing.width
      : Infinity;
  // With a picture for each line, smaller paper still breaks between lines.
  const pictures = pagesOf(drawing, pageDots).map((lines, number) => (
    <div key={number}>
      {lines.map((line, index) => (
        <SheetPicture
          key={index}
          lines={[line]}
          widthDots={drawing.width}
          scale={1}
        />
      ))}
    </div>
  ));
  flushSync(() => root.render(pictures));

  clearAway = () => {
    clearAway = () => {};
    root.unmount();
    holder.remove();
    document.adoptedStyleSheets = others;
  };
  window.addEventListener('afterprint', () => clearAway(), {once: true});
  window.print();
}
