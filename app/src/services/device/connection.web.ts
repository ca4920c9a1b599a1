import type {Device} from './Device';

export const watchConnection: Device['watchConnection'] = onHint => {
  const events = ['online', 'offline', 'visibilitychange'];
  events.forEach(name => window.addEventListener(name, onHint));
  return () => events.forEach(name => window.removeEventListener(name, onHint));
};
