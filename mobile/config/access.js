/** How an angler gets to the water, as options for Segments or chips. */
export const ACCESS_OPTIONS = [
  { value: 'shore', label: 'Shore', icon: 'walk-outline' },
  { value: 'boat', label: 'Boat', icon: 'boat-outline' },
  { value: 'both', label: 'Both' },
];
