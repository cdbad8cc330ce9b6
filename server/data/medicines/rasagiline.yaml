name: Rasagiline
ingredients: [rasagiline]
route: oral
class: MAO-B inhibitor for Parkinson's
category: nerves
otherNames: [rasagiline mesylate]
brands: [Azilect]
setId: a62a9946-755f-47d0-afe6-edc8f7d641fe
uses: Eases the symptoms of Parkinson's disease, alone or added to levodopa.
dosage: The dose is 1 mg once a day, or 0.5 mg to begin with if you take levodopa. Stay at 0.5 mg with mild liver disease or while on ciprofloxacin. Taking more than prescribed can raise blood pressure dangerously.
doseFacts:
  - { label: Once a day, value: 0.5–1 mg }
  - { label: Daily limit, value: 1 mg }
interactions: Pethidine, tramadol, methadone, dextromethorphan, cyclobenzaprine, St John's wort and other MAOIs must not be taken with it or for 14 days after. Antidepressants risk serotonin syndrome, and decongestants a surge in blood pressure.
warnings: A severe headache, or fever with agitation and rigid muscles, is an emergency. It can cause sudden sleep, faintness, hallucinations and compulsive urges such as gambling. It is not for people with moderate or severe liver disease.
pregnancy: Human data are lacking, and it reduced the survival of young in rats at doses like those people take. Review it with your specialist.
breastfeeding: It might reduce milk production, and nothing is known of its effect on babies.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: No special diet is needed, but avoid foods very high in tyramine, such as Stilton and other well-aged cheeses.
cautionWith: [liver_disease, high_blood_pressure]
