export const paywall = {
  title: 'Semestra Premium',
  headline: 'Turn your diary into proof',
  documentsHeadline: 'Room for all your documents',
  oneTimePurchase: 'One purchase. No subscription.',
  features: {
    report: { title: 'The clinic report', description: 'A PDF with graphs and attachments, plus CSV and Excel' },
    insights: {
      title: 'Seven insights',
      description: 'Early warnings, body map, triggers, forecast, prescriptions, photos, 30-day review',
    },
    documents: { title: 'Unlimited documents', description: 'The free version holds {{max}}' },
    noAds: { title: 'No ads', description: 'Just you and your diary' },
  },
  sample: {
    description: 'A sample report with key figures, six months of compression and two graphs',
    title: 'Conservative therapy record',
    subtitle: 'Sample · 181 days · self-reported',
    documented: 'days documented',
    worn: 'days worn',
    sessions: 'drainage sessions',
  },
  loadingPrice: 'Asking the store',
  buy: 'Buy for {{price}}',
  restore: 'Restore purchase',
  unlocked: 'Premium is unlocked',
  problems: {
    unavailable: {
      title: 'The store is not available',
      message: 'Check your connection and try again later. Your diary and backups work without it.',
    },
    failed: { title: 'That did not go through', message: 'The store reported an error. Please try again.' },
    timeout: {
      title: 'The store did not answer',
      message: 'Please try again. If you were charged, tap “Restore purchase”.',
    },
    refused: {
      title: 'The store declined the purchase',
      message: 'Check the payment method and purchase restrictions of your store account.',
    },
    cancelled: { title: 'Purchase cancelled', message: 'You have not been charged.' },
    notOwned: {
      title: 'No purchase found',
      message: 'Make sure that this phone uses the store account with which you bought Premium.',
    },
  },
};
