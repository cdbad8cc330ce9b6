name: Zolmitriptan
ingredients: [zolmitriptan]
route: oral
class: Triptan for migraine
category: nerves
otherNames: []
brands: [Zomig, Zomig-ZMT, Zomig Rapimelt]
setId: 333caafc-2e63-49f8-a0c6-534e528d228d
uses: Treats migraine attacks in adults as they happen.
dosage: Start with 1.25 or 2.5 mg; the largest single dose is 5 mg. You can repeat it after at least 2 hours, up to 10 mg in 24 hours. Liver disease lowers these limits.
doseFacts:
  - { label: Starting dose, value: 1.25–2.5 mg }
  - { label: Repeat after, value: 2 h }
  - { label: Limit in 24 hours, value: 10 mg }
interactions: Other triptans and ergot medicines must be 24 hours away, and MAOIs two weeks. Cimetidine means a lower dose. SSRI and SNRI antidepressants carry a small risk of serotonin syndrome.
warnings: It is unsafe with coronary disease, Wolff-Parkinson-White syndrome, a past stroke, poor circulation to the legs or bowel, hemiplegic or basilar migraine, or uncontrolled blood pressure. Call an ambulance for crushing chest pain, stroke signs or sudden belly pain with bloody diarrhoea. Overuse makes headaches more frequent.
pregnancy: Human data are inadequate and animal studies showed harm, so sumatriptan is usually preferred.
breastfeeding: The label has no information on human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [heart_disease, stroke, high_blood_pressure, liver_disease]
