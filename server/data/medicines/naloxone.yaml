name: Naloxone nasal spray
ingredients: [naloxone]
route: nasal
class: Opioid overdose antidote
category: pain
otherNames: []
brands: [Narcan, Kloxxado, Nyxoid, RiVive, Rextovy, Prenoxad, Evzio, Zimhi, Rezenopy]
setId: fe9735db-c57e-44a8-bffb-b87a84c2a6f3
isOverTheCounter: true
uses: Reverses an opioid overdose in an adult or child who will not wake or is barely breathing.
dosage: Without testing it first, spray the whole device into one nostril, then call an ambulance. If there is no response, use a new device in the other nostril every 2 to 3 minutes. Injection kits have their own instructions.
doseFacts:
  - { label: Dose, value: One spray }
  - { label: Repeat every, value: 2–3 min }
interactions: It blocks all opioids, which is its purpose. Buprenorphine may need repeated doses to reverse.
warnings: It can wear off before the opioid does, so stay with the person until help arrives. It may cause sudden withdrawal, with vomiting and agitation. It does no harm if opioids were not the cause.
pregnancy: Never hold it back in an overdose. Mother and baby both need hospital checks afterwards.
breastfeeding: A baby absorbs almost none by mouth.
pregnancyRisk: low
breastfeedingRisk: low
