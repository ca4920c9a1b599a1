import {useEffect, useState} from 'react';
import {setCrashStall} from '../services/crash';
import {usePhase} from '../store/hooks';
import {AuthNavigator} from './AuthNavigator';
import {StallNavigator} from './StallNavigator';

export function AppNavigator() {
  const {phase, stallId} = usePhase();
  // After the first stall, the address names a screen of the stall that was left.
  const [addressUsed, setAddressUsed] = useState(false);
  useEffect(() => setCrashStall(stallId), [stallId]);
  return phase === 'ready' ? (
    <StallNavigator
      key={stallId}
      followAddress={!addressUsed}
      onReady={() => setAddressUsed(true)}
    />
  ) : (
    <AuthNavigator />
  );
}
