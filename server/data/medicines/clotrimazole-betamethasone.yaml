name: Clotrimazole with betamethasone
ingredients: [betamethasone, clotrimazole]
route: topical
class: Antifungal with strong steroid
category: skin
otherNames: []
brands: [Lotrisone, Lotriderm]
setId: 153fed41-6662-4ca9-802f-84b44dcb65e9
uses: Treats inflamed athlete's foot, groin itch and ringworm from age 17.
dosage: Apply thinly twice a day, for 1 week on the body or groin and 2 weeks on the feet. Never go past 2 weeks and 4 weeks respectively, or use over 45 g a week.
doseFacts:
  - { label: How often, value: Twice a day }
  - { label: Weekly limit, value: 45 g }
interactions: Other steroid creams or tablets add to the steroid load.
warnings: Do not cover it with airtight dressings or use it for nappy rash. Overuse thins the skin and can suppress the adrenal glands. Report changes in your sight.
pregnancy: Heavy use of strong steroid creams has been linked to lower birth weight. Plain clotrimazole may be enough.
breastfeeding: Its passage into milk has not been studied. Keep it off the breasts.
pregnancyRisk: caution
breastfeedingRisk: unknown
