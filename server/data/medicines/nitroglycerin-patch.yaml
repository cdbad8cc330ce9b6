name: Nitroglycerin patch
ingredients: [nitroglycerin]
route: transdermal
class: Nitrate for angina
category: heart
otherNames: [glyceryl trinitrate patch, GTN patch]
brands: [Nitro-Dur, Minitran, Transiderm-Nitro, Deponit, Nitro-Bid, Nitroderm]
setId: 5e15296c-5acd-4bcc-80a8-b49cb1ef3eb0
uses: Makes angina attacks less frequent. It acts too slowly to relieve one that has begun.
dosage: Treatment starts with a patch releasing 0.2 to 0.4 mg an hour. Wear it for 12 to 14 hours, then leave it off for 10 to 12 hours, because it stops working without that daily break. The ointment is measured out differently.
doseFacts:
  - { label: Starting patch, value: 0.2–0.4 mg/h }
  - { label: Patch on, value: 12–14 h }
  - { label: Patch off, value: 10–12 h }
interactions: 'Erection medicines such as sildenafil and tadalafil, and the lung medicine riociguat, must never be used with it: the drop in blood pressure can be fatal. Other medicines that widen blood vessels add to dizziness.'
warnings: Expect headaches at first, and get up slowly. Fainting, or chest pain that your quick-acting nitrate does not settle, needs an ambulance. Used patches still hold enough to harm a child or pet.
pregnancy: The patch has not been properly studied in pregnancy and is used only when clearly needed.
breastfeeding: Whether any passes from the patch into milk is unknown.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Drinking increases the light-headedness it causes.
