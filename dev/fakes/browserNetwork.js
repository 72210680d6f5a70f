const EVENT_NAMES = ['online', 'offline'];

export const browserNetwork = {
  subscribe(onChange) {
    const reportState = () => onChange(navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportState));
    reportState();
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportState));
  },
};
