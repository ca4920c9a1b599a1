import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {size} from '../../theme';
import {onDemand} from '../onDemand';

/** Keeps the calendar's room while it loads, so that its dialog doesn't move under the thumb. */
const Room = ({children}: PropsWithChildren) => (
  <View style={styles.room}>{children}</View>
);

export const Calendar = onDemand(() => import('./MonthCalendar'), Room);

const styles = StyleSheet.create({room: {minHeight: size.calendar}});
