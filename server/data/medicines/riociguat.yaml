name: Riociguat
ingredients: [riociguat]
route: oral
class: Lung artery pressure medicine
category: heart
otherNames: []
brands: [Adempas]
setId: 7b57509a-3d5d-41d4-8fed-1471e26372a3
boxedWarning: It can cause birth defects and must not be taken in pregnancy. Pregnancy tests and effective contraception are required during treatment and for a month afterwards.
uses: Improves exercise ability in adults with high pressure in the lung arteries, including that caused by old clots.
dosage: Adults start on 1 mg three times a day, going up by 0.5 mg no faster than every 2 weeks to at most 2.5 mg three times a day. After a gap of 3 days or more, call your team, as the dose must be built up again.
doseFacts:
  - { label: Starting dose, value: 1 mg }
  - { label: Doses a day, value: Three }
  - { label: Highest single dose, value: 2.5 mg }
interactions: Nitrates, poppers, sildenafil, tadalafil, vardenafil, vericiguat, dipyridamole and theophylline must not be used with it, as blood pressure can collapse. Ketoconazole and ritonavir raise its level, and smoking lowers it. Keep antacids an hour apart.
warnings: Coughing up blood, fainting or suddenly worse breathing needs emergency care. Dizziness is common while the dose is being raised. It must not be used when the raised pressure comes from lung scarring of unknown cause.
pregnancy: It caused malformations in animals and is ruled out. Ring your specialist the same day if you might be pregnant.
breastfeeding: Breastfeeding is not advised, because of possible serious effects on the baby.
pregnancyRisk: avoid
breastfeedingRisk: avoid
