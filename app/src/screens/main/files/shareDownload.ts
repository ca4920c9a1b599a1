import {shareFiles} from '../../../services/sheets';
import type {Download} from '../../../store/hooks';

export const shareDownload = ({fileName, mediaType, bytes}: Download) =>
  shareFiles([{name: fileName ?? '', type: mediaType, bytes}]);
