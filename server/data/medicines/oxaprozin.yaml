name: Oxaprozin
ingredients: [oxaprozin]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands: [Daypro, Coxanto]
setId: 284ce161-0a4a-8999-e063-6394a90aa60a
boxedWarning: It raises the risk of heart attack and stroke, and of sudden bleeding or a hole in the stomach or bowel, any of which can be fatal. It must not be used around heart bypass surgery.
uses: Eases the pain and stiffness of osteoarthritis and rheumatoid arthritis, including the childhood form.
dosage: Adults usually take 1,200 mg once a day, or start on 600 mg if they are light. With tablets, the most is 1,800 mg a day in divided doses, or 26 mg per kg if that is less. Children aged 6 to 16 are dosed by weight.
doseFacts:
  - { label: 'Adults, once a day', value: '1,200 mg' }
  - { label: 'Low weight, start', value: 600 mg }
interactions: Blood thinners, aspirin, steroids and SSRI antidepressants make stomach bleeding likelier. It blunts blood pressure medicines and water tablets and raises lithium and methotrexate levels. Do not add ibuprofen or naproxen.
warnings: Black stools, vomiting blood, chest pain or one-sided weakness is an emergency. Report ankle swelling, less urine or any rash. It is unsafe if aspirin has ever made you wheeze or swell.
pregnancy: From about 20 weeks it can harm the baby's kidneys, and from 30 weeks the heart's circulation. Ask your prescriber for another painkiller.
breastfeeding: It has not been measured in milk and lingers in the body, so a shorter-acting painkiller is usually chosen.
pregnancyRisk: avoid
breastfeedingRisk: unknown
alcohol: Drinking raises the chance of a stomach bleed.
cautionWith: [stomach_ulcer, kidney_disease, heart_disease, heart_failure, high_blood_pressure, asthma, stroke]
