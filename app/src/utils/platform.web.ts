export const hasKeyboard = !matchMedia('(pointer: coarse)').matches;

export const canChooseServer = false;

export const deviceLocale = navigator.language;

export function askBeforeClosing(unsaved: () => boolean): void {
  addEventListener('beforeunload', event => {
    if (unsaved()) {
      event.preventDefault();
    }
  });
}
