export const CATEGORY_STYLES = {
  care: { tone: 'primary', icon: 'broom' },
  training: { tone: 'info', icon: 'horse-human' },
  vet: { tone: 'breeding', icon: 'stethoscope' },
  farrier: { tone: 'accent', icon: 'horseshoe' },
  other: { tone: 'neutral', icon: 'clipboard-text-outline' },
};
