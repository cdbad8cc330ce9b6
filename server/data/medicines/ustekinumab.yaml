name: Ustekinumab
ingredients: [ustekinumab]
route: injection
class: Biologic immune suppressant
category: immune_system
otherNames: []
brands: [Stelara, Yesintek, Wezlana, Pyzchiva, Steqeyma, Imuldosa, Otulfi, Selarsdi, Starjemza]
setId: 12a75613-ee33-d30a-215b-2a51cfa19b00
uses: Treats psoriasis, psoriatic arthritis, Crohn's disease and ulcerative colitis.
dosage: For psoriasis, adults inject 45 mg, or 90 mg if over 100 kg, again after 4 weeks and then every 12 weeks. Bowel disease has its own schedule.
doseFacts:
  - { label: Psoriasis, value: 45 or 90 mg }
  - { label: Once settled, value: Every 12 weeks }
interactions: Live vaccines are avoided. Warfarin and cyclosporine levels may shift when it starts.
warnings: You are tested for tuberculosis first. Report fever, a lasting cough or new skin growths. Severe headache with confusion or a seizure is an emergency.
pregnancy: Registries have found no added risk. Mention it before the baby has live vaccines.
breastfeeding: Only a little is found in milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [weak_immune_system, cancer]
