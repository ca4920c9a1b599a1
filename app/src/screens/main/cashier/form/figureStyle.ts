import {fontSize} from '../../../../theme';

/** For the field that holds a form's one main figure. */
export const figureStyle = {
  fontSize: fontSize.figure,
  fontWeight: 'bold',
} as const;
