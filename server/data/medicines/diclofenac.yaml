name: Diclofenac
ingredients: [diclofenac]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: [diclofenac sodium, diclofenac potassium]
brands: [Voltaren, Voltarol, Cataflam, Cambia, Zipsor, Zorvolex, Dicloflex, Voveran, Diclomax, Fenac, Dolotren, Lofena]
setId: a57b897e-0cbe-4ac3-969f-b00357a0cfa8
boxedWarning: It can cause a heart attack, a stroke, or bleeding and holes in the gut, all potentially fatal. It must not be used for pain around heart bypass surgery.
uses: Eases the pain and swelling of osteoarthritis, rheumatoid arthritis and ankylosing spondylitis.
dosage: With coated diclofenac sodium tablets, osteoarthritis takes 50 mg two or three times a day, or 75 mg twice a day. The US label allows 150 to 200 mg a day for rheumatoid arthritis, but many countries stop at 150 mg. Cambia, Zipsor and Zorvolex have their own doses; with any form, use the least that works.
doseFacts:
  - { label: 'Osteoarthritis, daily', value: 100–150 mg }
interactions: Bleeding is likelier with blood thinners, aspirin, steroids and SSRIs. With ACE inhibitors, sartans or water tablets it can harm the kidneys. It raises lithium, digoxin and methotrexate levels.
warnings: Call an ambulance for chest pain, slurred speech, black stools or vomiting blood. Report yellow skin or ankle swelling. Do not take it if aspirin or ibuprofen makes you wheeze.
pregnancy: From about 20 weeks it can reduce the fluid around the baby, and from 30 weeks close a vital blood vessel.
breastfeeding: Little or none has been found in milk.
pregnancyRisk: avoid
breastfeedingRisk: low
alcohol: Alcohol adds to the risk of stomach bleeding.
cautionWith:
  [stomach_ulcer, heart_disease, heart_failure, stroke, kidney_disease, liver_disease, asthma, high_blood_pressure]
