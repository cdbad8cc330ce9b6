name: Bismuth subsalicylate
ingredients: [bismuth subsalicylate]
route: oral
class: Upset stomach and diarrhoea remedy
category: stomach
otherNames: [pink bismuth]
brands: [Pepto-Bismol, Kaopectate, Bismatrol, Kao-Tin, Diotame, Peptic Relief]
setId: 3803eb97-4d12-4e5d-9a62-f84cc1026676
isOverTheCounter: true
uses: Eases diarrhoea, including the traveller's kind, as well as nausea, heartburn and indigestion.
dosage: From age 12, chew 2 tablets every half hour to hour as needed, up to 16 tablets in 24 hours. Use it for no more than 2 days, and keep up your fluids.
doseFacts:
  - { label: Age 12 and over, value: 2 tablets }
  - { label: Daily limit, value: 16 tablets }
  - { label: For at most, value: 2 days }
interactions: It is related to aspirin, so do not combine the two. Ask first if you take a blood thinner, a tetracycline antibiotic, or medicine for diabetes, gout or arthritis.
warnings: Do not use it with an aspirin allergy, an ulcer, a bleeding problem or stools that are already black or bloody, or for a young person with flu or chickenpox. It harmlessly darkens the tongue and stool. Ringing ears mean you should leave it off and ask a doctor.
pregnancy: Its salicylate can harm the baby, chiefly in the second half of pregnancy. Ask for another remedy.
breastfeeding: Salicylate can pass into milk, so other treatments are preferred.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [stomach_ulcer]
