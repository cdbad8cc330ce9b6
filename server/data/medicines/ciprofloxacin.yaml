name: Ciprofloxacin
ingredients: [ciprofloxacin]
route: oral
class: Fluoroquinolone antibiotic
category: infections
otherNames: []
brands: [Cipro, Ciproxin, Cipro XR, Proquin XR, Ciplox, Cifran, Ciproxina, Ciprobay]
setId: 44b6cefc-7638-4437-95e7-8f239f66a9d4
boxedWarning: It can cause torn tendons, nerve damage and effects on the brain, which may be disabling and permanent. It worsens myasthenia gravis, and is used for minor infections only when nothing else will do.
uses: Treats bacterial infections of the urinary tract, prostate, gut, bones, skin and chest, and typhoid.
dosage: With plain tablets, adults take 250 to 750 mg every 12 hours; XR tablets are taken just once a day. A course runs from 3 days for simple cystitis to weeks for bone or prostate infection. Drink plenty; weak kidneys need a lower dose.
doseFacts:
  - { label: Adult dose, value: 250–750 mg }
  - { label: Every, value: 12 h }
interactions: It must not be taken with tizanidine, and can make theophylline, warfarin and diabetes tablets dangerous. Steroids add to tendon risk. Take it two hours before or six hours after antacids, iron, calcium or zinc.
warnings: For tendon pain, tingling, confusion or a change in mood, get medical advice at once, before another dose. Sudden severe chest, belly or back pain is an emergency. Avoid strong sun.
pregnancy: Human studies have not shown birth defects, but it damages growing joints in young animals, so other antibiotics usually come first.
breastfeeding: It enters milk. The label suggests expressing and discarding milk until two days after the course.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Do not take it with only milk, yoghurt or calcium-fortified juice. It also makes caffeine last longer.
cautionWith: [epilepsy, kidney_disease, heart_disease, diabetes]
