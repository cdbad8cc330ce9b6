name: Opicapone
ingredients: [opicapone]
route: oral
class: COMT inhibitor for Parkinson's disease
category: nerves
otherNames: []
brands: [Ongentys]
setId: a511a531-112e-43f8-a43f-5334b0efe979
uses: Makes levodopa last longer in Parkinson's disease, reducing "off" time.
dosage: Take 50 mg at bedtime, or 25 mg with moderate liver disease. It is avoided when liver disease is severe.
doseFacts:
  - { label: Adults, value: 50 mg }
  - { label: Taken, value: At bedtime }
interactions: Phenelzine, tranylcypromine and isocarboxazid must not be taken with it. Adrenaline can have a stronger effect on the heart.
warnings: It can increase involuntary movements, and cause fainting, sudden sleep, hallucinations or compulsive behaviour. An adrenal tumour (phaeochromocytoma) rules it out.
pregnancy: It has not been studied in pregnancy.
breastfeeding: No information on human milk exists.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Eat nothing for an hour before and after it.
cautionWith: [liver_disease]
