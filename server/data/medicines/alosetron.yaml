name: Alosetron
ingredients: [alosetron]
route: oral
class: Irritable bowel medicine
category: stomach
otherNames: []
brands: [Lotronex]
setId: 2846a244-7540-442b-81bc-638e641497ce
boxedWarning: It occasionally causes severe constipation or cuts the bowel's blood supply, which has led to surgery and death. Constipation, rectal bleeding or new belly pain needs a doctor before another dose.
uses: For women whose irritable bowel syndrome causes severe diarrhoea that other treatment has not helped.
dosage: Treatment starts at 0.5 mg twice a day. After 4 weeks it may go up to 1 mg twice a day.
doseFacts:
  - { label: Starting dose, value: 0.5 mg }
  - { label: Taken, value: Twice a day }
interactions: Fluvoxamine must not be taken with it, and ciprofloxacin and cimetidine are best avoided. Opioids, loperamide and other medicines that slow the gut make a blockage likelier.
warnings: Bloody diarrhoea or worsening belly pain is an emergency. It is ruled out by constipation or severe liver disease, and by a history of clotting disorders, bowel obstruction, colitis, Crohn's disease or diverticulitis.
pregnancy: Human experience is too slight to draw conclusions.
breastfeeding: Passage into human milk is unstudied. Seek care if the baby is constipated or passes blood.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease, blood_clots]
