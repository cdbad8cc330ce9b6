name: Dupilumab
ingredients: [dupilumab]
route: injection
class: Biologic for allergic inflammation
category: immune_system
otherNames: []
brands: [Dupixent]
setId: 595f437d-2729-40bb-9c62-c8ece1f82780
uses: Treats moderate to severe eczema, asthma, nasal polyps and several related conditions.
dosage: For eczema, adults begin with 600 mg, given as two injections under the skin, and then inject 300 mg every 2 weeks. Children and other conditions have their own schedules.
doseFacts:
  - { label: Adult eczema dose, value: 300 mg }
  - { label: Every, value: 2 weeks }
interactions: Avoid live vaccines. Do not cut down steroids or asthma inhalers unless your prescriber says so.
warnings: Report sore red eyes, changes in sight or new joint pain. Swelling or trouble breathing after an injection is an emergency. It does not relieve an asthma attack.
pregnancy: Case reports so far show no harm, but they are few, and it can cross the placenta.
breastfeeding: It has not been measured in milk, and its effect on a baby is unknown.
pregnancyRisk: unknown
breastfeedingRisk: unknown
