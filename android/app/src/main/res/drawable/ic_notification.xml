<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="78"
    android:viewportHeight="78">
    <group android:translateX="21" android:translateY="3.5">
        <path
            android:pathData="M6.5,25 a14,14 0 1,1 23,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="square"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M9,26 h18 a9,9 0 0,1 9,9 v27 a9,9 0 0,1 -9,9 h-18 a9,9 0 0,1 -9,-9 v-27 a9,9 0 0,1 9,-9 z
                M7,37 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M21,37 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M7,48 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M21,48 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M7,59 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M21,59 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z" />
    </group>
</vector>
