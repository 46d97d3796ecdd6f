export const DEMO_AGENCY_NAME = 'Meridian Sports';
export const DEMO_PASSWORD = 'openside-demo';

export const DEMO_AGENTS = [
  { name: 'Claire Vidal', email: 'claire@meridian.example', isAdmin: true },
  { name: 'Tom Hartley', email: 'tom@meridian.example', isAdmin: false },
  { name: 'Inès Belkacem', email: 'ines@meridian.example', isAdmin: false },
];
