const CATEGORIES_BY_TRADE: Record<string, readonly string[]> = {
  'Appliance repair': [
    'Refrigerator',
    'Washer',
    'Dryer',
    'Dishwasher',
    'Oven or range',
    'Installation',
  ],
  'Auto repair': [
    'Strange noise',
    'Warning light',
    'Brakes',
    'Fluid leak',
    'Body damage',
    'Tires',
  ],
  Carpentry: [
    'Decks',
    'Cabinets',
    'Doors and trim',
    'Stairs',
    'Wood rot',
    'Custom build',
  ],
  Cleaning: [
    'Regular cleaning',
    'Deep clean',
    'Move-out',
    'Carpets',
    'Windows',
    'After a remodel',
  ],
  Electrical: [
    'No power',
    'Outlets and switches',
    'Panel upgrade',
    'Lighting',
    'EV charger',
    'Generator',
  ],
  Flooring: [
    'New floor',
    'Refinishing',
    'Tile repair',
    'Carpet',
    'Water damage',
    'Squeaks',
  ],
  'General contracting': [
    'Kitchen',
    'Bathroom',
    'Addition',
    'Basement',
    'Siding',
    'Foundation',
  ],
  Handyman: [
    'Drywall',
    'Doors and locks',
    'Mounting',
    'Assembly',
    'Fences',
    'Small repairs',
  ],
  'Heating and cooling': [
    'No heat',
    'No cooling',
    'Strange noise',
    'Tune-up',
    'New system',
    'Thermostat',
  ],
  Landscaping: [
    'Lawn care',
    'Tree work',
    'Sprinklers',
    'Drainage',
    'Patios',
    'Yard clean-up',
  ],
  Moving: [
    'Local move',
    'Long distance',
    'Packing',
    'One large item',
    'Storage',
    'Junk removal',
  ],
  Painting: [
    'Interior',
    'Exterior',
    'Cabinets',
    'Deck staining',
    'Peeling paint',
    'Wallpaper',
  ],
  'Pest control': [
    'Ants',
    'Termites',
    'Rodents',
    'Wasps',
    'Bed bugs',
    'Inspection',
  ],
  Plumbing: [
    'Leak',
    'Clogged drain',
    'Water heater',
    'Toilet',
    'Low pressure',
    'Sewer line',
  ],
  'Pool service': [
    'Cloudy water',
    'Leak',
    'Pump or filter',
    'Heater',
    'Opening and closing',
    'Resurfacing',
  ],
  Roofing: [
    'Roof repair',
    'Leak',
    'Storm damage',
    'New roof',
    'Gutters',
    'Skylights',
    'Inspection',
    'Insurance claim',
  ],
};

const CATEGORIES_FOR_ANY_TRADE = [
  'Get an estimate',
  'Emergency',
  'Warranty',
  'Something else',
];

export const SERVICE_TYPES: readonly string[] = [
  ...Object.keys(CATEGORIES_BY_TRADE),
  'Other',
];

export function suggestedCategories(serviceType: string): string[] {
  const [, forTrade = []] =
    Object.entries(CATEGORIES_BY_TRADE).find(
      ([trade]) => trade === serviceType
    ) ?? [];
  return [...forTrade, ...CATEGORIES_FOR_ANY_TRADE];
}
