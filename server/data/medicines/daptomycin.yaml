name: Daptomycin
ingredients: [daptomycin]
route: injection
class: Antibiotic for resistant infections
category: infections
otherNames: []
brands: [Cubicin]
setId: d6c3df37-8481-46c2-8048-199bad37c933
uses: Treats serious skin infections, and Staphylococcus aureus in the blood.
dosage: 'Adults get it into a vein every 24 hours: 4 mg per kg for skin, or 6 mg per kg for blood. With poor kidney function the gap is 48 hours.'
doseFacts:
  - { label: Adults, value: 4–6 mg/kg }
  - { label: How often, value: Every 24 hours }
interactions: Statins add to the risk of muscle damage. It can make an INR test read falsely high.
warnings: Report muscle pain or weakness, tingling, a rash or severe diarrhoea. New fever and breathlessness may be a lung reaction, and need urgent care.
pregnancy: There are only a few reports of its use.
breastfeeding: The amount found in milk is tiny.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [kidney_disease]
