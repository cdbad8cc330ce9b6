name: Lidocaine patch
ingredients: [lidocaine]
route: topical
class: Local anaesthetic patch
category: pain
otherNames: [lignocaine patch, lidocaine plaster]
brands: [Lidoderm, Versatis, ZTlido, Ralvo, Lidocan, Salonpas Lidocaine, Aspercreme Lidocaine, Lidocare, Tridacaine]
setId: fec1e759-60e4-47d4-bd54-947f18b103dd
uses: Numbs the lasting nerve pain that can follow shingles.
dosage: Cover the painful area with up to 3 patches, on unbroken skin only. Wear them for no more than 12 hours in every 24. They can be cut to size before you peel off the backing. Shop-bought patches allow fewer, so read the pack.
doseFacts:
  - { label: At most, value: 3 patches }
  - { label: Wear each day, value: Up to 12 h }
interactions: Other numbing products and rhythm medicines such as mexiletine add to the risk of too much lidocaine.
warnings: Do not put heat over a patch, or use one if you are allergic to similar local anaesthetics. Dizziness, ringing ears or grey-blue lips need urgent care. Used patches still hold enough to poison a child or pet, so fold them and bin them safely.
pregnancy: The patch has not been studied, so the label keeps it for clear need, but little is absorbed and animal studies show no harm.
breastfeeding: Small amounts can enter milk, so the label urges care. Keep patches away from where the baby feeds.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [liver_disease]
