<resources>
    <color name="bootsplash_background">#171a21</color>
</resources>
