export const EVENT_STYLES = {
  insemination: { icon: 'gender-male-female', tone: 'primary', actionTitle: 'Add insemination' },
  scan: { icon: 'stethoscope', tone: 'info', actionTitle: 'Add scan' },
  pregnancyConfirmed: { icon: 'heart-pulse', tone: 'breeding', actionTitle: 'Confirm in foal' },
  embryoFlushed: { icon: 'test-tube', tone: 'accent', actionTitle: 'Record flush' },
  embryoTransferred: { icon: 'dna', tone: 'primary', actionTitle: 'Record transfer' },
  foaled: { icon: 'horse-variant', tone: 'primary', actionTitle: 'Record foaling' },
  failed: { icon: 'heart-off-outline', tone: 'danger', actionTitle: 'Record failed pregnancy' },
};
