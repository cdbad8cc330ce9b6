name: Fluticasone inhaler
ingredients: [fluticasone]
route: inhaled
class: Steroid preventer inhaler
category: breathing
otherNames: [fluticasone propionate, fluticasone furoate]
brands: [Flovent, Flixotide, Flovent HFA, Flovent Diskus, Arnuity Ellipta, ArmonAir, Flohale]
setId: 99249b31-bf0a-464f-8335-845279350dbe
uses: Prevents asthma symptoms by calming the airways. It will not relieve an attack.
dosage: With the Flovent HFA type of aerosol, people from age 12 start on 88 mcg twice a day, rising if needed to at most 880 mcg twice a day. Children aged 4 to 11 stay on 88 mcg twice a day. Rinse and spit after each dose; other devices have different doses.
doseFacts:
  - { label: Aerosol start, value: 88 mcg }
  - { label: Aerosol is taken, value: Twice a day }
interactions: Ritonavir, itraconazole, ketoconazole and clarithromycin can raise it enough to cause steroid side effects throughout the body.
warnings: Keep a reliever inhaler with you, and get urgent help if it is not working. Mouth thrush and hoarseness are common. High doses over years can affect the adrenal glands, bones, eyes and a child's growth.
pregnancy: The label has too little data to judge. Preventer inhalers are normally continued all the same, because uncontrolled asthma is the bigger risk to the baby.
breastfeeding: Blood levels after inhaling are so low that little is expected in milk.
pregnancyRisk: low
breastfeedingRisk: low
