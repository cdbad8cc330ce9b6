name: Fluticasone nasal spray
ingredients: [fluticasone]
route: nasal
class: Steroid nasal spray
category: allergy_and_colds
otherNames: [fluticasone propionate nasal spray, fluticasone furoate nasal spray]
brands: [Flonase, Flixonase, Avamys, Flonase Sensimist, Pirinase, Xhance, Veramyst, ClariSpray, Flomist, Aller-Flo]
setId: ab8c172b-c369-4372-95f9-dd1a28b3982b
isOverTheCounter: true
uses: Eases a blocked, runny or itchy nose from year-round rhinitis, and is also sold for hay fever.
dosage: Adults start with 2 sprays in each nostril once a day, which is also the limit, and can drop to 1 when better. Children from age 4 start with 1 spray in each nostril. It takes several days of regular use to work fully.
doseFacts:
  - { label: 'Adults, each nostril', value: 2 sprays }
  - { label: 'Age 4+, each nostril', value: 1 spray }
  - { label: How often, value: Once a day }
interactions: Ritonavir, ketoconazole, itraconazole and clarithromycin let the steroid build up in the body and are best not used with it.
warnings: Nosebleeds are common. Wait until the nose has healed after surgery or injury, and report changes in sight or contact with chickenpox or measles. Children using it for long should have their growth checked.
pregnancy: Very little is absorbed, and it is commonly used in pregnancy, though the label reports no trials.
breastfeeding: The amount that could reach milk is tiny, but it has not been studied and the label advises care.
pregnancyRisk: low
breastfeedingRisk: low
