name: Piroxicam
ingredients: [piroxicam]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands: [Feldene, Brexidol, Dolonex]
setId: 8b8eb243-0efb-4777-b627-b7ae042f8823
boxedWarning: Heart attacks, strokes, and ulcers that bleed or burst are all more likely on it, can come without warning and can kill. It is ruled out just before or after heart bypass surgery.
uses: Reduces joint pain and swelling in osteoarthritis and rheumatoid arthritis.
dosage: Adults take 20 mg a day, in one dose or split. It builds up over 7 to 12 days, so give it two weeks before judging it.
doseFacts:
  - { label: 'Adults, daily', value: 20 mg }
interactions: Taking it with warfarin, other blood thinners, aspirin, steroids or SSRIs invites bleeding. With ACE inhibitors or water tablets it can harm the kidneys, and it lets lithium and methotrexate build up. Avoid other anti-inflammatories.
warnings: Get emergency help for tarry stools, bloody vomit, chest pain, slurred speech or a blistering rash. Older people are at greatest risk of bleeding. Do not take it if aspirin or ibuprofen has caused wheezing or hives.
pregnancy: After about 20 weeks it can reduce the fluid around the baby, and after 30 weeks close a vital blood vessel early. Ask your prescriber for an alternative.
breastfeeding: Information is limited, and it stays in the body for days, so ibuprofen is usually preferred.
pregnancyRisk: avoid
breastfeedingRisk: unknown
alcohol: Alcohol adds to the risk of stomach bleeding.
cautionWith: [stomach_ulcer, kidney_disease, heart_disease, heart_failure, high_blood_pressure, asthma, stroke]
