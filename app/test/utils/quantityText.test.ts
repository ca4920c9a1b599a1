import {i18n} from '../../src/locales';
import {quantityText} from '../../src/utils/quantityText';

test.each([
  ['1', 'box', '1 box', '1 箱'],
  ['-1', 'piece', '-1 piece', '-1 个'],
  ['+1', 'box', '+1 box', '+1 箱'],
  ['0', 'box', '0 boxes', '0 箱'],
  ['1.5', 'box', '1.5 boxes', '1.5 箱'],
  ['51', 'piece', '51 pieces', '51 个'],
  ['30', 'jin', '30 jin', '30 斤'],
  ['2', 'kg', '2 kg', '2 公斤'],
  ['7', undefined, '7', '7'],
] as const)('%s of %s is "%s" and "%s"', (qty, unit, english, chinese) => {
  expect(quantityText(qty, unit, i18n.getFixedT('en'))).toBe(english);
  expect(quantityText(qty, unit, i18n.getFixedT('zh'))).toBe(chinese);
});
