name: Verapamil
ingredients: [verapamil]
route: oral
class: Rate-slowing calcium channel blocker
category: heart
otherNames: [verapamil hydrochloride]
brands: [Calan, Calan SR, Verelan, Isoptin, Securon, Covera-HS, Calaptin, Dilacoran, Cordilox]
setId: a0343397-897b-46d6-943f-a87e07e1de10
uses: Treats angina and high blood pressure, and controls some fast heart rhythms.
dosage: With ordinary tablets, adults usually take 80 to 120 mg three times a day, or 40 mg if older or with liver disease. The limit is 480 mg a day. Slow-release forms are taken once or twice a day.
doseFacts:
  - { label: Three times a day, value: 80–120 mg }
  - { label: Daily limit, value: 480 mg }
interactions: With beta blockers, including timolol eye drops, or ivabradine it can slow the heart dangerously. It raises levels of digoxin, simvastatin, colchicine, carbamazepine and ciclosporin. Erythromycin and ritonavir raise its own level, and rifampin lowers it.
warnings: It must not be used with a very weak heart, heart block, very low blood pressure, or atrial fibrillation with Wolff-Parkinson-White syndrome. Fainting or new breathlessness needs urgent care. Constipation is common.
pregnancy: It crosses the placenta. Animal studies found no birth defects, but good human studies are lacking.
breastfeeding: It enters milk in small amounts. The label advises against breastfeeding, though many specialists allow it, so ask.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Avoid grapefruit juice, which raises its level.
alcohol: It can keep alcohol in your blood for longer.
cautionWith: [heart_failure, liver_disease]
