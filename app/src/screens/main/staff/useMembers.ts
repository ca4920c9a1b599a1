import {limits} from '@steelyard/ledger';
import {usePages} from '../../../store/hooks';

export const useMembers = () =>
  usePages('listMembers', {query: {limit: limits.pageItems}});
