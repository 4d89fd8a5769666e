export const prescriptions = {
  followUpDue: 'Follow-up prescription due',
  expiresToday: 'Expires today',
  expiresIn_one: 'Expires tomorrow',
  expiresIn_other: 'Expires in {{count}} days',
  expired: 'Expired',
  allUsed: 'All used',
  unitsLeft: '{{count}} left',
  unitsUnused: '{{count}} unused',
};
