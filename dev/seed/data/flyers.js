/**
 * The demo flyers. Their promotions are in promotions.csv: five on the first page and six on each
 * further one. A flyer with a `city` applies only in the stores there.
 */
export const FLYERS = [
  {
    flyerCode: 'FRESH',
    title: 'Fresh picks',
    pageTitles: ['Fresh picks', 'Veg patch', 'Fruit bowl'],
    remainingDays: 3,
    palette: { accent: '#17753F', background: '#DDF3DA' },
  },
  {
    flyerCode: 'BREAKFAST',
    title: 'Breakfast deals',
    pageTitles: ['Breakfast deals', 'Weekend brunch'],
    remainingDays: 10,
    palette: { accent: '#B8500A', background: '#FFE8C7' },
  },
  {
    flyerCode: 'COUNTER',
    title: 'From the counter',
    pageTitles: ['From the counter', 'Ready to eat'],
    remainingDays: 13,
    palette: { accent: '#A81F3D', background: '#FFDDE1' },
  },
  {
    flyerCode: 'NIGHT-IN',
    title: 'Big night in',
    pageTitles: ['Big night in', 'Sofa snacks'],
    remainingDays: 17,
    city: 'Dublin',
    palette: { accent: '#3F3AAE', background: '#E3E4FF' },
  },
];
