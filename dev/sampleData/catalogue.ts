export const suppliers = {
  computers: {
    supplier_name: 'Northgate IT Supplies',
    supplier_contact: 'orders@northgate.example',
  },
  audioVisual: {
    supplier_name: 'Brightline AV',
    supplier_contact: 'https://brightline.example/support',
  },
  instruments: { supplier_name: 'Calder Instruments', supplier_contact: '+44 113 496 0142' },
  tools: { supplier_name: 'Pennine Tool Company', supplier_contact: '0161 496 0735' },
  furniture: { supplier_name: 'Oakworth Interiors', supplier_contact: 'Account LRK-2291' },
};

type Product = [name: string, brand: string, model: string, costGbp: number];

export interface Category {
  name: string;
  /** The category's share of the assets, relative to the others. */
  weight: number;
  warrantyYears: number;
  supplier: keyof typeof suppliers;
  locations: string[];
  products: Product[];
}

const OFFICES = ['Studio 1', 'Studio 2', 'Drawing office', 'Finance office', 'Leeds site office'];
const WORKSHOPS = ['Workshop', 'Test lab', 'Assembly hall', 'Service van 3'];
const MEETING_ROOMS = ['Boardroom', 'Meeting room 1', 'Training room'];

export const categories: Category[] = [
  {
    name: 'Laptops',
    weight: 24,
    warrantyYears: 3,
    supplier: 'computers',
    locations: OFFICES,
    products: [
      ['Dell Latitude 5440', 'Dell', 'P165G', 1089],
      ['Dell Precision 5680', 'Dell', 'P127F', 2749.99],
      ['Lenovo ThinkPad T14', 'Lenovo', '21HD003M', 1215.5],
      ['HP EliteBook 840', 'HP', '840 G10', 1164],
      ['MacBook Air 13″', 'Apple', 'A3113', 1099],
    ],
  },
  {
    name: 'Monitors',
    weight: 20,
    warrantyYears: 3,
    supplier: 'computers',
    locations: OFFICES,
    products: [
      ['Dell UltraSharp U2723QE', 'Dell', 'U2723QE', 529],
      ['LG UltraWide 34″', 'LG', '34WQ75C', 399.99],
      ['Eizo FlexScan 24″', 'Eizo', 'EV2490', 372],
    ],
  },
  {
    name: 'Phones',
    weight: 10,
    warrantyYears: 2,
    supplier: 'computers',
    locations: OFFICES,
    products: [
      ['iPhone 15', 'Apple', 'A3090', 699],
      ['Samsung Galaxy XCover7', 'Samsung', 'SM-G556B', 329],
    ],
  },
  {
    name: 'Printers',
    weight: 4,
    warrantyYears: 2,
    supplier: 'computers',
    locations: OFFICES,
    products: [
      ['Brother QL-820NWB Label Printer', 'Brother', 'QL-820NWB', 184.8],
      ['HP LaserJet Pro 4002', 'HP', '4002dn', 239],
    ],
  },
  {
    name: 'Network equipment',
    weight: 5,
    warrantyYears: 5,
    supplier: 'computers',
    locations: ['Server room'],
    products: [
      ['Cisco Catalyst 9200 Switch', 'Cisco', 'C9200L-24P', 1420],
      ['UniFi U6 Pro Access Point', 'Ubiquiti', 'U6-Pro', 149],
    ],
  },
  {
    name: 'Projectors',
    weight: 3,
    warrantyYears: 3,
    supplier: 'audioVisual',
    locations: MEETING_ROOMS,
    products: [
      ['Epson EB-L210 Projector', 'Epson', 'EB-L210W', 915],
      ['BenQ LH730 Projector', 'BenQ', 'LH730', 1049],
    ],
  },
  {
    name: 'Test equipment',
    weight: 11,
    warrantyYears: 3,
    supplier: 'instruments',
    locations: WORKSHOPS,
    products: [
      ['Fluke 376 FC Clamp Meter', 'Fluke', '376 FC', 548],
      ['Keysight Oscilloscope', 'Keysight', 'DSOX1204G', 1630],
      ['Mitutoyo Digital Calliper', 'Mitutoyo', '500-196-30', 118.4],
      ['FLIR E6 Thermal Camera', 'FLIR', 'E6 Pro', 1899],
    ],
  },
  {
    name: 'Power tools',
    weight: 13,
    warrantyYears: 2,
    supplier: 'tools',
    locations: WORKSHOPS,
    products: [
      ['Makita DTD172 Impact Driver', 'Makita', 'DTD172Z', 179],
      ['Bosch Angle Grinder', 'Bosch', 'GWS 18V-10', 154.95],
      ['DeWalt Rotary Hammer', 'DeWalt', 'DCH273N', 209],
    ],
  },
  {
    name: 'Furniture',
    weight: 10,
    warrantyYears: 10,
    supplier: 'furniture',
    locations: OFFICES,
    products: [
      ['Aeron Task Chair', 'Herman Miller', 'Aeron B', 1190],
      ['Migration Sit-Stand Desk', 'Steelcase', 'Migration SE', 684],
    ],
  },
];
