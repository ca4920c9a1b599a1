import type {TruckloadDues} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Divider, Fact, Text} from '../../../../components';
import {reckoningOf} from './sections';

export function DuesFacts({dues}: {dues: TruckloadDues}) {
  const {t} = useTranslation();
  const {rows, left} = reckoningOf(dues, t);
  return (
    <>
      {rows.map(row => (
        <Fact key={row.label} {...row} />
      ))}
      <Divider />
      <Fact
        strong
        label={left.label}
        value={
          <Text bold size="figure">
            {left.value}
          </Text>
        }
      />
    </>
  );
}
