<resources>
    <color name="accent">#64B0FF</color>
    <color name="background">#1C1C1E</color>
</resources>
