name: Pantoprazole
ingredients: [pantoprazole]
route: oral
class: Proton pump inhibitor
category: stomach
otherNames: [pantoprazole sodium]
brands: [Protonix, Protium, Pantoloc, Somac, Pantocid, Pan 40, Pantop, Pantozol, Pantodac]
setId: 9c983da1-a8e0-479e-8816-5d5668ea242e
uses: Heals a gullet damaged by acid reflux and keeps it healed. It also treats conditions in which the stomach makes far too much acid.
dosage: Adults take 40 mg once a day, at first for up to 8 weeks. Children from age 5 take 20 or 40 mg according to weight. Swallow the tablet whole, with or without food.
doseFacts:
  - { label: 'Adults, once a day', value: 40 mg }
  - { label: First course, value: Up to 8 weeks }
interactions: Rilpivirine must not be taken with it, and atazanavir, ketoconazole, iron and some cancer tablets are absorbed less well. It can raise methotrexate levels and the INR on warfarin.
warnings: See a doctor about diarrhoea that persists, a new rash or joint pain, or a drop in urine. Months or years of use can lead to fractures and to low magnesium or vitamin B12. Feeling better does not rule out a serious cause, so report weight loss or black stools.
pregnancy: Studies of pregnant women have found no link with birth defects or other harm.
breastfeeding: Small amounts have been found in milk, with no effect seen in the baby.
pregnancyRisk: low
breastfeedingRisk: low
